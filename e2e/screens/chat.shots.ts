import { daysIn } from '@focus/core/calendar/day';
import { completionOf } from '@focus/core/tasks/ticks';
import { taskDraft } from '@focus/core/testing/drafts';
import { openSignedIn } from '../support/accounts';
import { say, withMornings } from '../support/chat';
import { tour } from '../support/shots';

const WORDS = {
  en: {
    habit: 'Read 20 pages',
    question: 'When should I study?',
    thinking: 'They finish 9 of 10 sessions in the morning, and far fewer at night.',
    answer:
      'Mrrp. **Mornings** suit you best.\n- Start with the hardest thing\n- Keep nights light',
  },
  zh: {
    habit: '背单词',
    question: '我什么时候学习最好？',
    thinking: '上午 10 次完成了 9 次，深夜差很多。',
    answer: '喵～**上午**最适合你。\n- 先做最难的\n- 晚上轻松一点',
  },
};

const event = (name, data) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

tour('pet chat', async ({ app, page, server, language, open, shot }) => {
  const { question, thinking, answer } = WORDS[language];
  await open('/pet/chat', { prepare: withMornings() });
  await app.id('chat-opening').waitFor();
  await shot('chat-opening');
  await app.tap('chat-energy-low', 'chat-mood-stressed');
  await say(app, question);
  await app.id('chat-answer').waitFor();
  await shot('chat-built-in');

  await openSignedIn({ ...app, open }, server, '/pet/chat');
  const body = event('thinking', { text: thinking }) + event('answer', { text: answer });
  await page.route('**/ai/status', (route) => route.fulfill({ json: { state: 'ready' } }));
  await page.route('**/ai/chat', (route) => route.fulfill({ body: body + event('end', {}) }));
  await page.reload();
  await say(app, question);
  await app.id('chat-thinking').waitFor();
  await shot('chat-thinking');
  await page.route('**/ai/chat', (route) => route.fulfill({ status: 429 }));
  await say(app, question);
  await app.id('chat-retry').waitFor();
  await page.context().setOffline(true);
  await app.id('chat-offline').waitFor();
  await shot('chat-failed-offline');
});

tour('the coach', async ({ app, language, open, shot }) => {
  async function shotOf(testId, name) {
    await app.id(testId).evaluate((element) => element.scrollIntoView());
    await shot(name);
  }
  await open('/focus', {
    async prepare(device) {
      await withMornings({ from: '2027-03-18', hour: 9, done: 6, of: 6 })(device);
      const days = daysIn({ from: '2027-02-01', to: '2027-03-06' });
      await device.store.run(() => ({
        put: [
          taskDraft('habit', days[0], { type: 'habit', title: WORDS[language].habit }),
          ...days.map((day) => completionOf('habit', day)),
        ],
      }));
    },
  });
  await shotOf('best-time-hint', 'coach-hint');
  await app.tap('tab-stats', 'advice-ask');
  await shotOf('advice-card', 'coach-findings');
  await app.tap('advice-sees');
  await shot('coach-summary');
  await app.tap('sheet-close', 'trial-start-hours');
  await app.id('trial-running').waitFor();
  await app.passMinutes(7 * 24 * 60);
  await app.id('trial-result').waitFor();
  await shotOf('advice-card', 'coach-result');
});
