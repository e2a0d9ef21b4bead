import { defineText } from '../../i18n/text';

export const soundText = defineText(
  {
    title: 'Background sound',
    names: {
      none: 'Silence',
      forest: 'Forest',
      ocean: 'Ocean',
      rain: 'Rain',
      stream: 'Stream',
      campfire: 'Campfire',
      night: 'Night',
      brown: 'Brown noise',
    },
    tapToHear: 'Tap a sound to hear it.',
    volume: 'Volume',
    control: (name: string) => `Background sound: ${name}`,
    blocked: 'Tap to turn the sound on',
    failed: 'This sound cannot be played. The timer is not affected.',
    unavailable: 'Sound unavailable',
  },
  {
    title: '背景声音',
    names: {
      none: '安静',
      forest: '森林',
      ocean: '海浪',
      rain: '雨声',
      stream: '溪流',
      campfire: '篝火',
      night: '夏夜',
      brown: '棕噪音',
    },
    tapToHear: '点一下即可试听。',
    volume: '音量',
    control: (name) => `背景声音：${name}`,
    blocked: '点按开启声音',
    failed: '这个声音暂时无法播放，计时不受影响。',
    unavailable: '声音无法播放',
  },
);
