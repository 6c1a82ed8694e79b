<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path android:pathData="M123 96H165A27 27 0 0 1 192 123V165A27 27 0 0 1 165 192H123A27 27 0 0 1 96 165V123A27 27 0 0 1 123 96Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="96"
                android:startY="96"
                android:endX="192"
                android:endY="192"
                android:startColor="#FFDB1640"
                android:endColor="#FFA80E3A" />
        </aapt:attr>
    </path>
    <!-- The outline of 开 in Noto Sans CJK SC Bold (SIL Open Font License 1.1). -->
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M151.18 125.1V139.18H138.03V137.51V125.1ZM117.92 139.18V145.78H130.33C129.24 152.56 126.14 159.22 117.75 164.28C119.47 165.43 122.12 167.89 123.32 169.45C133.32 163.13 136.59 154.45 137.62 145.78H151.18V169.22H158.42V145.78H170.25V139.18H158.42V125.1H168.58V118.55H119.82V125.1H130.9V137.45V139.18Z" />
</vector>
