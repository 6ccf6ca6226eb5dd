<resources>
    <style name="Theme.Nilas" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <!-- AppCompat's default drawable can crash React Native's TextInput. The app draws its own. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/ice</item>
    </style>

    <style name="Theme.Nilas.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="postSplashScreenTheme">@style/Theme.Nilas</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
