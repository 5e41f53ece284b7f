<resources>
    <string name="app_name">Holeward</string>
</resources>
