<resources>
    <color name="background">#101612</color>
    <color name="primary">#93D0A6</color>
</resources>
