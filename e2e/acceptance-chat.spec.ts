import { openSignedIn } from './support/accounts';
import { expect } from './support/app';
import { say, test } from './support/chat';

test('6. offline, Send is disabled and the offline notice shows', async ({ app, context }) => {
  await app.open('/pet/chat');
  await app.id('chat-input').fill('Hello');
  await expect(app.id('chat-send')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.id('chat-offline')).toContainText('offline');
  await expect(app.id('chat-send')).toBeDisabled();
  await app.id('chat-input').press('Enter');
  await expect(app.id('chat-input')).toHaveValue('Hello');
  await expect(app.id('chat-question')).toHaveCount(0);
});

test('7. the thinking panel fills first, then the reply appears', async ({
  app,
  server,
  model,
}) => {
  await openSignedIn(app, server, '/pet/chat');
  await say(app, 'When should I study?');
  const completion = await model.next();
  completion.delta({ reasoning_content: 'Mornings go well.' });
  await expect(app.id('chat-thinking')).toContainText('Mornings go well.');
  await expect(app.id('chat-answer')).toHaveCount(0);

  completion.delta({ content: 'Try **mornings**. <img src=x>' });
  await expect(app.id('chat-answer')).toHaveText('Try mornings. <img src=x>');
  completion.finish();
  await expect(app.id('chat-send')).toBeVisible();
  await app.tap('chat-thinking-toggle');
  await expect(app.id('chat-thinking')).not.toContainText('Mornings go well.');
});
