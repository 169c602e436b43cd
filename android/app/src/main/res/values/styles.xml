<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The text cursor and the date dialog. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Fields draw their own edges, and AppCompat's underline can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- Some makers' phones invert the light theme otherwise. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <!-- The launch screen is the same in both themes, and shows until the app draws over it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/night</item>
        <item name="android:navigationBarColor">@color/night</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/night</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/mark</item>
    </style>
</resources>
