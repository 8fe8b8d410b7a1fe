export const SYNCED_LYRICS = `[00:01.00]Streetlights hum a quiet tune
[00:05.00]Harbour glass reflects the moon
[00:09.00]I left my worries on the pier
[00:13.00]The water knows, the water hears
[00:17.00]
[00:20.00]Carry me out on the evening tide
[00:24.00]Slow as the dark on the other side
[00:28.00]Nothing to keep and nothing to hide
[00:32.00]Carry me out on the evening tide
[00:36.00]
[00:40.00]Ferries blink and drift from view
[00:44.00]Salt and silver, fading blue
[00:48.00]If morning asks you where I've gone
[00:52.00]Say I was only following a song`;

export const PLAIN_LYRICS = `Paper boats on a morning stream
Folded out of last night's dream
One for the road and one for the rain
One to bring you home again

Let them go, let them go
Where the little rivers flow
What we lose and what we find
Leaves a ripple close behind`;
