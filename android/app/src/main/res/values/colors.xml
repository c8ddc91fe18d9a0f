<resources>
    <color name="background">#F6F3EC</color>
    <color name="brand">#1F3D2B</color>
    <color name="logo_background">#F26B1D</color>
    <color name="primary">#24523A</color>
</resources>
