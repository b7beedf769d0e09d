<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M4.5,21V10.5a7.5,7.5 0,0 1,15 0V21ZM4.5,15H19.5M9.5,15V21M14.5,15V21"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
