<!-- src/assets/mark.svg without its ground, inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="10">
        <path
            android:fillColor="#FFB020"
            android:fillAlpha="0.25"
            android:pathData="M14,32a10,10 0 1,0 20,0a10,10 0 1,0 -20,0Z" />
        <path
            android:fillColor="#FFB020"
            android:pathData="M18.5,32a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22.5,24C21,15 14,11.5 8.5,14c0,6 6,10.5 14,10ZM25.5,24C27,15 34,11.5 39.5,14c0,6 -6,10.5 -14,10Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M21.4,14.5a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z" />
    </group>
</vector>
