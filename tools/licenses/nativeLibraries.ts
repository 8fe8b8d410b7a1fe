/** The C++ libraries of engine/vcpkg/vcpkg.json. `license` names a file in texts/. */
export const NATIVE_LIBRARIES = [
  {
    name: 'FFmpeg',
    license: 'LGPL-2.1',
    notice:
      'Copyright (c) the FFmpeg developers. Undertone links to it dynamically. Its source code is at https://ffmpeg.org.',
  },
  {
    name: 'LAME',
    license: 'LGPL-2.1',
    notice:
      'Copyright (c) the LAME developers. Undertone links to it dynamically. Its source code is at https://lame.sourceforge.io.',
  },
  {
    name: 'TagLib',
    license: 'MPL-1.1',
    notice:
      'Copyright (c) Scott Wheeler and the TagLib contributors. Its source code is at https://taglib.org.',
  },
  { name: 'Oboe', license: 'Apache-2.0', notice: 'Copyright (c) The Android Open Source Project.' },
  { name: 'zlib', license: 'Zlib', notice: 'Copyright (c) Jean-loup Gailly and Mark Adler.' },
];
