<!-- The mark at notification size: the out line, the ball and the tin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:pathData="M3,3H21V4.5H3Z M3,17.5H21V21H3Z" android:fillColor="#FFFFFF" />
    <path
        android:pathData="M10,11.5a4.5,4.5 0 1 0 9,0a4.5,4.5 0 1 0 -9,0Z"
        android:fillColor="#FFFFFF" />
</vector>
