<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="104dp" android:height="104dp" android:gravity="center">
        <shape>
            <solid android:color="@color/accent" />
            <corners android:radius="25dp" />
        </shape>
    </item>
    <item
        android:width="156dp"
        android:height="156dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
