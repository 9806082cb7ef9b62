<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/sheaf_icon"
        android:pathData="M2,24 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0 z" />
    <path
        android:pathData="M15,33 l1.2,-5.2 L29,15 l4,4 L20.2,31.8 z M26,18 l4,4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.2" />
</vector>
