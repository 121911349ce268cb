<!-- The paths of assets/icon.svg. The status bar uses only their alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-12" android:translateY="-12.5">
        <path
            android:pathData="M35 65V23h18a14.5 14.5 0 0 1 0 29H35"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="10" />
        <path
            android:pathData="M27 79h15M58 79h15"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
