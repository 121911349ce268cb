export const shopErrors = {
  shop_not_found: {
    status: 404,
    en: "We couldn't find that shop.",
    ja: 'お店が見つかりません。',
  },
  shop_amount_invalid: {
    status: 400,
    en: 'Enter a whole amount from ¥1 to ¥500,000.',
    ja: '1円から500,000円まで、1円単位で入力してください。',
  },
};
