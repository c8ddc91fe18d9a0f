<resources>
    <string name="app_name">Morral</string>
</resources>
