/** Everything by others that a build of Nilas contains, grouped by licence. */

import type LICENSE_TEXTS from '../../assets/licenseTexts.json';

export interface ThirdPartyComponent {
  readonly name: string;
  readonly notice: string;
  /** The npm packages or scopes (`@scope/`) that the notice covers, unless `name` lists them. */
  readonly packages?: readonly string[];
}

export interface LicenseGroup {
  readonly license: keyof typeof LICENSE_TEXTS;
  readonly title: string;
  readonly components: readonly ThirdPartyComponent[];
}

const META = '© Meta Platforms, Inc. and affiliates';

// prettier-ignore
export const LICENSE_GROUPS: readonly LicenseGroup[] = [
  {
    license: 'FFTPACK',
    title: 'FFTPACK License',
    components: [
      { name: 'PFFFT', notice: '© 2013 Julien Pommier. © 2020 Hayati Ayguen and Dario Mambro. © 2004 the University Corporation for Atmospheric Research. All rights reserved.' },
    ],
  },
  {
    license: 'LGPL-2.1-or-later',
    title: 'GNU LGPL 2.1 or later',
    components: [
      { name: 'FFmpeg', notice: '© the FFmpeg developers. The desktop and phone apps use it for M4A and other compressed audio, and the plugins do not contain it. It is loaded from files of its own, which you may replace with your own build. Its source is at ffmpeg.org, and the build steps are in @mediabunny/aac-encoder and react-native-audio-api.' },
      { name: 'GTK, WebKitGTK', notice: "© their authors. The plugin's editor on Linux loads your system's copies, and contains neither." },
    ],
  },
  {
    license: 'MPL-2.0',
    title: 'Mozilla Public License 2.0',
    components: [
      { name: 'Mediabunny', notice: '© 2026 Vanilagy and contributors. Used unmodified. Its source is at github.com/Vanilagy/mediabunny.', packages: ['mediabunny', '@mediabunny/aac-encoder'] },
    ],
  },
  {
    license: 'OFL-1.1',
    title: 'SIL Open Font License 1.1',
    components: [
      { name: 'Inter', notice: '© 2020 The Inter Project Authors', packages: ['@expo-google-fonts/inter'] },
    ],
  },
  {
    license: 'Apache-2.0',
    title: 'Apache License 2.0',
    components: [
      { name: 'Material Design Icons', notice: '© Pictogrammers. The desktop app and the plugins contain a subset.' },
      { name: 'Comlink', notice: '© 2019 Google LLC', packages: ['comlink'] },
      { name: 'Folly, fbjni, SoLoader', notice: META },
      { name: 'AndroidX, Material Components', notice: '© The Android Open Source Project' },
      { name: 'Oboe', notice: '© The Android Open Source Project' },
      { name: 'OpenSSL', notice: '© The OpenSSL Project Authors. It is part of the FFmpeg build in the phone apps.' },
      { name: 'Kotlin', notice: '© JetBrains s.r.o. and Kotlin Programming Language contributors' },
      { name: 'OkHttp, Okio', notice: '© Square, Inc.' },
    ],
  },
  {
    license: 'ISC',
    title: 'ISC License',
    components: [
      { name: 'DISTRHO Plugin Framework (DPF)', notice: '© 2012–2022 Filipe Coelho' },
      { name: 'LV2', notice: '© 2006–2016 Steve Harris and David Robillard. © 2000–2002 Richard W.E. Furse, Paul Barton-Davis and Stefan Westerfeld.' },
      { name: 'idb', notice: '© 2016 Jake Archibald' },
      { name: 'semver', notice: '© Isaac Z. Schlueter and Contributors' },
    ],
  },
  {
    license: 'MIT',
    title: 'MIT License',
    components: [
      { name: 'r8brain-free-src', notice: '© 2013–2025 Aleksey Vaneev. Sample rate converter designed by Aleksey Vaneev of Voxengo. Its FFT is © 1996–2001 Takuya Ooura.' },
      { name: 'miniaudio', notice: '© 2023 David Reid (MIT No Attribution)' },
      { name: 'React, React Native, Hermes, Yoga, Fresco', notice: META, packages: ['react', 'react-dom', 'react-is', 'scheduler', 'react-native', '@react-native/', 'metro-runtime', 'invariant', 'regenerator-runtime'] },
      { name: 'React Native for Web', notice: `© Nicolas Gallagher. ${META}.`, packages: ['react-native-web', 'styleq'] },
      { name: 'React Native Audio API, Gesture Handler, Screens, React Freeze', notice: '© 2016–2021 Software Mansion', packages: ['react-native-audio-api', 'react-native-gesture-handler', 'react-native-screens', 'react-freeze'] },
      { name: 'React Navigation', notice: '© 2017 React Navigation Contributors', packages: ['@react-navigation/'] },
      { name: 'React Native Paper', notice: '© 2017–2018 Callstack', packages: ['react-native-paper', '@callstack/react-theme-provider'] },
      { name: 'React Native Vector Icons', notice: '© 2015 Joel Arvidsson', packages: ['@react-native-vector-icons/'] },
      { name: 'CLAP', notice: '© 2021 Alexandre Bique' },
      { name: 'wasi-libc, musl', notice: '© 2018–2020 Dan Gohman. © 2005–2019 Rich Felker and contributors.' },
      { name: 'winpthreads', notice: '© 2011–2016 mingw-w64 project' },
      { name: 'fmt', notice: '© 2012 Victor Zverovich' },
      { name: 'fast_float', notice: '© The fast_float authors' },
      { name: 'Workbox', notice: '© 2018 Google LLC' },
      { name: '@babel/runtime', notice: '© 2014 Sebastian McKenzie and other contributors' },
      { name: '@egjs/hammerjs', notice: '© 2018 NAVER Corp. © 2011–2017 Jorik Tangelder (Eight Media).' },
      { name: '@react-native-async-storage/async-storage', notice: '© Facebook, Inc., Krzysztof Borowy and contributors' },
      { name: '@react-native-documents/picker', notice: '© 2025 Vojtech Novak' },
      { name: 'abort-controller, event-target-shim', notice: '© 2015–2017 Toru Nagashima' },
      { name: 'base64-js', notice: '© 2014 Jameson Little' },
      { name: 'color, color-convert, color-string', notice: '© 2011–2016 Heather Arthur' },
      { name: 'color-name', notice: '© 2015 Dmitry Ivanov' },
      { name: 'deepmerge', notice: '© 2012 James Halliday, Josh Duff, and other contributors' },
      { name: 'escape-string-regexp, p-limit, yocto-queue', notice: '© Sindre Sorhus' },
      { name: 'fast-deep-equal', notice: '© 2017 Evgeny Poberezkin' },
      { name: 'is-arrayish', notice: '© 2015 JD Ballard' },
      { name: 'memoize-one', notice: '© 2019 Alexander Reardon' },
      { name: 'nanoid', notice: '© 2017 Andrey Sitnik' },
      { name: 'nullthrows', notice: '© 2016 Andres Suarez' },
      { name: 'promise', notice: '© 2014 Forbes Lindesay' },
      { name: 'react-native-safe-area-context', notice: '© 2019 Th3rd Wave' },
      { name: 'react-native-share', notice: '© 2015 Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins' },
      { name: 'react-native-svg', notice: '© 2015–2016 Horcrux' },
      { name: 'simple-swizzle', notice: '© 2015 Josh Junon' },
      { name: 'stacktrace-parser', notice: '© 2014–2019 Georg Tavonius' },
      { name: 'use-latest-callback, warn-once', notice: '© 2022–2023 Satyajit Sahoo' },
      { name: 'whatwg-fetch', notice: '© 2014–2023 GitHub, Inc.' },
      { name: 'zod', notice: '© 2025 Colin McDonnell' },
      { name: 'zustand', notice: '© 2019 Paul Henschel' },
    ],
  },
  {
    license: 'BSD-3-Clause',
    title: 'BSD 3-Clause License',
    components: [
      { name: 'Ogg, Vorbis, Opus, opusfile', notice: '© Xiph.Org Foundation, Skype Limited and contributors' },
      { name: 'glog', notice: '© Google Inc.' },
      { name: 'double-conversion', notice: '© 2006–2012 the V8 project authors' },
      { name: 'hoist-non-react-statics', notice: '© 2015 Yahoo! Inc. All rights reserved.' },
      { name: 'Parts of WebKit', notice: '© Google Inc., Apple Inc. and the WebKit authors' },
      { name: 'Parts of winpthreads', notice: '© 2010 Lockless Inc.' },
    ],
  },
  {
    license: 'BSD-2-Clause',
    title: 'BSD 2-Clause License',
    components: [
      { name: 'concurrentqueue', notice: '© 2013–2020 Cameron Desrochers' },
      { name: 'Parts of WebKit', notice: '© Google Inc., Apple Inc. and the WebKit authors' },
      { name: 'Parts of wasi-libc', notice: '© 2015–2017 Nuxi and contributors' },
    ],
  },
  {
    license: 'Zlib',
    title: 'zlib License',
    components: [
      { name: 'cpp-base64', notice: '© 2004–2022 René Nyffenegger' },
      { name: 'Lightweight semaphore', notice: '© 2015 Jeff Preshing' },
    ],
  },
];
