<resources>
    <color name="app_background">#0A1222</color>
    <color name="accent">#FFA76E</color>
</resources>
