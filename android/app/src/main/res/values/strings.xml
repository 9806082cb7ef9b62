<resources>
    <string name="app_name">Sheaf</string>
    <string name="quick_note">Quick note</string>
    <string name="create_note">Create note</string>
</resources>
