<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Sheaf is offline, whatever its libraries ask for. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
