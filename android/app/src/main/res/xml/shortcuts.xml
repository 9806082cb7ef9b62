<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_quick_note"
        android:shortcutId="quick_note"
        android:shortcutShortLabel="@string/quick_note">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sheaf://quick-note"
            android:targetClass="app.sheaf.notes.ShortcutActivity"
            android:targetPackage="app.sheaf.notes" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_create_note"
        android:shortcutId="create_note"
        android:shortcutShortLabel="@string/create_note">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sheaf://create-note"
            android:targetClass="app.sheaf.notes.ShortcutActivity"
            android:targetPackage="app.sheaf.notes" />
    </shortcut>
</shortcuts>
