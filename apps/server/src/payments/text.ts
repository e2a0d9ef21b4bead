const en = {
  product: (days: number): string => `Focus Timer Habit membership, ${days} days`,
  sandboxTitle: 'Sandbox checkout',
  sandboxNote: 'This is a test. No money is charged, and no card is asked for.',
  paid: 'Simulate a payment',
  failed: 'Simulate a failed payment',
  cancelled: 'Cancel',
  backTitle: 'Back to the app',
  backNote: 'The app shows your order as soon as its result is confirmed.',
  back: 'Open Focus Timer Habit',
};

const zh: typeof en = {
  product: (days) => `专注习惯会员 ${days} 天`,
  sandboxTitle: '沙盒收银台',
  sandboxNote: '这只是测试，不会扣款，也无需填写银行卡。',
  paid: '模拟支付成功',
  failed: '模拟支付失败',
  cancelled: '取消',
  backTitle: '返回应用',
  backNote: '结果确认后，应用里会立即显示订单状态。',
  back: '打开专注习惯',
};

/** The words that a buyer meets outside the app. */
export const paymentText = { en, zh };
