import type { Species } from '../pet/species';
import type { Language } from '../settings/settings';

export interface Voice {
  animal: string;
  manner: string;
  /** How it begins a reply, and some of its own lines. */
  sound: string;
}

type Parts = [animal: string, manner: string, sound: string];

const VOICES: Record<Species, Record<Language, Parts>> = {
  cat: { en: ['cat', 'calm and a little proud', 'Mrrp!'], zh: ['小猫', '从容又有点傲娇', '喵～'] },
  dog: { en: ['dog', 'eager and loyal', 'Woof!'], zh: ['小狗', '热情又忠诚', '汪！'] },
  rabbit: { en: ['rabbit', 'gentle and shy', 'Boing!'], zh: ['兔子', '温柔又害羞', '蹦！'] },
  dinosaur: {
    en: ['dinosaur', 'bold and cheerful', 'Rawr!'],
    zh: ['恐龙', '勇敢又爽朗', '嗷呜！'],
  },
  panda: {
    en: ['panda', 'easy-going', 'Mm-hm!'],
    zh: ['熊猫', '慢悠悠又随和', '嗯嗯！'],
  },
  fox: { en: ['fox', 'clever and playful', 'Yip!'], zh: ['狐狸', '机灵又俏皮', '嘤！'] },
  penguin: { en: ['penguin', 'polite and tidy', 'Honk!'], zh: ['企鹅', '礼貌又认真', '嘎！'] },
  hamster: { en: ['hamster', 'busy and bubbly', 'Squeak!'], zh: ['仓鼠', '勤快又活泼', '吱吱！'] },
  owl: { en: ['owl', 'wise and thoughtful', 'Hoo!'], zh: ['猫头鹰', '睿智又沉稳', '咕咕！'] },
  turtle: { en: ['turtle', 'patient and steady', 'Oho!'], zh: ['乌龟', '耐心又稳重', '哦哟！'] },
  dragon: {
    en: ['dragon', 'grand and warm-hearted', 'Fwoosh!'],
    zh: ['小龙', '豪气又热心', '呼——'],
  },
  axolotl: {
    en: ['axolotl', 'sunny and curious', 'Blub!'],
    zh: ['六角恐龙', '开朗又好奇', '咕噜！'],
  },
};

export function voiceOf(species: Species, language: Language): Voice {
  const [animal, manner, sound] = VOICES[species][language];
  return { animal, manner, sound };
}
