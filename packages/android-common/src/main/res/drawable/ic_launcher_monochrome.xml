<!-- assets/icon.svg for themed icons. The launcher keeps only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,29H108V30.6H0Z M0,44H108V45.6H0Z" android:fillColor="#99FFFFFF" />
    <path android:pathData="M0,75H108V108H0Z" android:fillColor="#4DFFFFFF" />
    <path android:pathData="M0,73H108V76.4H0Z" android:fillColor="#FFFFFF" />
    <path android:pathData="M20,35Q47,35.5 68.4,51.2L54.2,66.5Q38,46 20,35Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="22"
                android:startY="36"
                android:startColor="#00FFFFFF"
                android:endX="60"
                android:endY="56"
                android:endColor="#99FFFFFF" />
        </aapt:attr>
    </path>
    <path
        android:pathData="M51.5,59.5a10.5,10.5 0 1 0 21,0a10.5,10.5 0 1 0 -21,0Z M64.5,55.8a1.3,1.3 0 1 0 2.6,0a1.3,1.3 0 1 0 -2.6,0Z M66.3,59.3a1.3,1.3 0 1 0 2.6,0a1.3,1.3 0 1 0 -2.6,0Z"
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd" />
</vector>
