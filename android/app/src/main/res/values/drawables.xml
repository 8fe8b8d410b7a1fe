<resources>
    <!-- Overrides ExoPlayer's default icon in the media notification. -->
    <drawable name="exo_notification_small_icon">@drawable/ic_notification</drawable>
</resources>
