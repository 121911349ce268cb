<resources>
    <string name="app_name">Komadome</string>
</resources>
