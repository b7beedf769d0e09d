<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#F9FAFB"
        android:pathData="M48,50a6,6 0,1 0,12 0a6,6 0,1 0,-12 0" />
    <path
        android:pathData="M37,75V50a17,17 0,0 1,34 0V75ZM37,63H71M48.3,63V75M59.7,63V75"
        android:strokeColor="#34D399"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
