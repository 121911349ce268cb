<!-- The paths of assets/icon.svg, whose 100 units fill the visible 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:pathData="M35 65V23h18a14.5 14.5 0 0 1 0 29H35"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="10" />
        <path
            android:pathData="M27 79h15M58 79h15"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
