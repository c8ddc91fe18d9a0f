<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
        <path
            android:pathData="M26,38 L41,17 q7,-8 14,0 l15,21"
            android:strokeColor="#14281D"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#14281D"
            android:fillType="evenOdd"
            android:pathData="M21,39 a5,5 0 0 1 5,-5 h44 a5,5 0 0 1 5,5 v20 c0,15 -11,24 -27,24 S21,74 21,59 z M45.5,44 c-6,4 -10,12 -10,19 c0,4 2,6 5.5,6 s5,-2 5,-6 z M50.5,44 c6,4 10,12 10,19 c0,4 -2,6 -5.5,6 s-5,-2 -5,-6 z M38.2,74 a2.3,2.3 0 1 0 4.6,0 a2.3,2.3 0 1 0 -4.6,0 z M53.2,74 a2.3,2.3 0 1 0 4.6,0 a2.3,2.3 0 1 0 -4.6,0 z" />
    </group>
</vector>
