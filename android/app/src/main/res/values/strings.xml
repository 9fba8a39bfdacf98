<resources>
    <string name="app_name">Ulofix</string>
</resources>
