<!-- The "background" group of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="36"
                android:startY="14"
                android:startColor="#2A55E0"
                android:endX="62"
                android:endY="78"
                android:endColor="#6C93FF" />
        </aapt:attr>
    </path>
    <path android:pathData="M0,29H108V30.6H0Z M0,44H108V45.6H0Z" android:fillColor="#99FFFFFF" />
    <path android:pathData="M0,75H108V108H0Z" android:fillColor="#1B2E8A" />
    <path android:pathData="M0,73H108V76.4H0Z" android:fillColor="#F5F7FF" />
</vector>
