<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/sheaf_icon"
        android:pathData="M2,24 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0 z" />
    <path
        android:pathData="M24,16 v16 M16,24 h16"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.2" />
</vector>
