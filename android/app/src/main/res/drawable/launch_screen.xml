<layer-list xmlns:android="http://schemas.android.com/apk/res/android" android:opacity="opaque">
    <item android:drawable="@color/night" />
    <!-- The size at which Android 12's own splash screen draws it, so that nothing jumps. -->
    <item
        android:drawable="@drawable/mark"
        android:width="288dp"
        android:height="288dp"
        android:gravity="center" />
</layer-list>
