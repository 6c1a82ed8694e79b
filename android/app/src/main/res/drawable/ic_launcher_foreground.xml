<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The outline of 开 in Noto Sans CJK SC Bold (SIL Open Font License 1.1). -->
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M59.2 40.32V50.51H49.68V49.3V40.32ZM35.12 50.51V55.29H44.11C43.32 60.19 41.07 65.02 35 68.68C36.25 69.51 38.16 71.3 39.03 72.42C46.27 67.84 48.64 61.57 49.39 55.29H59.2V72.25H64.44V55.29H73V50.51H64.44V40.32H71.79V35.58H36.5V40.32H44.52V49.26V50.51Z" />
</vector>
