<resources>
    <color name="app_background">#F6F5F1</color>
    <color name="accent">#AD4206</color>
</resources>
