<resources>
    <string name="app_name">Sheaf</string>
</resources>
