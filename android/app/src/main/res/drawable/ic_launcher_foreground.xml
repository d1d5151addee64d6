<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="72" android:viewportHeight="72">
  <group android:translateX="20" android:translateY="20">
    <path
        android:pathData="M12,3.5h7a8.5,8.5 0 0 1 8.5,8.5v7a8.5,8.5 0 0 1 -8.5,8.5h-7a8.5,8.5 0 0 1 -8.5,-8.5v-7a8.5,8.5 0 0 1 8.5,-8.5zM19,19.5L28.5,29"
        android:strokeColor="@color/apricot"
        android:strokeLineCap="round"
        android:strokeWidth="3.8"/>
  </group>
</vector>
