import { ERRORS, PAYMENT_RETURN_LINK } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { ConnectionError } from '../../src/services/RequestError';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { buildList, buildMethod } from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
} from '../support/renderApp';
import { openSettings } from '../settings/openSettings';

const CARD_FIELDS = {
  'Card number': '4242424242424242',
  Expiry: '1230',
  CVC: '123',
  'Name on card': 'hanako yamada',
};
const AUTHORISING = {
  status: 'authorising',
  nextAction: { url: 'https://processor.test/actions/1' },
};

/** setRegistration sets what getMethodRegistration returns from then on. */
async function openRegistration(buttonName, initialFields) {
  let registration;
  function setRegistration(fields) {
    registration = {
      id: 'registration-1',
      failureCode: null,
      nextAction: null,
      method: null,
      ...fields,
    };
  }
  setRegistration(initialFields);
  const app = await openSettings([/Payment methods/, buttonName], {
    handlers: { getMethodRegistration: () => registration },
  });
  app.paymentGateway.registrationResults.push(registration);
  return { ...app, setRegistration };
}

async function fillCard(initialFields) {
  const app = await openRegistration('Add card', initialFields);
  for (const [label, text] of Object.entries(CARD_FIELDS)) {
    await fillField(label, text);
  }
  return app;
}

function getSubmitButton() {
  return screen.getAllByRole('button', { name: 'Add card' }).at(-1);
}

test('an empty form shows an error for each field and sends nothing', async () => {
  const { paymentGateway } = await openRegistration('Add card');

  await press('Add card');

  expect(
    screen.getAllByRole('alert').map(({ props }) => props.children)
  ).toEqual(
    [
      'card_number_invalid',
      'card_expiry_invalid',
      'card_cvc_invalid',
      'text_required',
    ].map((code) => ERRORS[code].en)
  );
  expect(paymentGateway.calls).toEqual([]);
});

test('a refusal keeps the input, and a success leaves without the discard question', async () => {
  const { paymentGateway } = await fillCard({ status: 'succeeded' });
  paymentGateway.registrationResults.unshift('three_ds_unavailable');

  await press('Add card');
  expect(screen.getByText(ERRORS.three_ds_unavailable.en)).toBeOnTheScreen();

  await press('Add card');
  expect(paymentGateway.calls[1]).toEqual([
    'addCard',
    {
      number: '4242424242424242',
      expMonth: 12,
      expYear: 2030,
      cvc: '123',
      name: 'HANAKO YAMADA',
    },
  ]);
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

test('a card whose registration response was lost is listed', async () => {
  const { api, paymentGateway } = await fillCard();
  paymentGateway.registrationResults.unshift(new ConnectionError('timeout'));
  api.handlers.listPaymentMethods = () =>
    buildList([buildMethod({ expYear: 2030 })]);

  await press('Add card');
  await press('Back');
  await pressGuardedButton('Discard');

  expect(screen.getByText('Expires 12/30')).toBeOnTheScreen();
});

test('Add card is disabled while offline', async () => {
  const { device } = await fillCard();

  await applyChange(() => device.update({ isOnline: false }));

  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('Back asks before it discards typed card details', async () => {
  await fillCard();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('12/30');

  await press('Back');
  await pressGuardedButton('Discard');
  expect(screen.queryByLabelText('Expiry')).toBeNull();
});

test('Back is blocked while the card is being sent', async () => {
  const { paymentGateway } = await fillCard();
  paymentGateway.addCard = () => new Promise(() => {});
  await press('Add card');

  await press('Back');

  expect(screen.queryByText('Discard what you entered?')).toBeNull();
  expect(getSubmitButton()).toBeBusy();
});

test('a challenge that is required again after its page closed ends the wait', async () => {
  const { setRegistration } = await fillCard(AUTHORISING);
  await press('Add card');
  setRegistration({ status: 'pending' });
  await press('Close');
  expect(getSubmitButton()).toBeBusy();

  setRegistration(AUTHORISING);
  await advanceTime(3500);

  expect(getSubmitButton()).toBeEnabled();
});

test('a failing status poll is shown, and the registration still completes', async () => {
  const { api, setRegistration } = await fillCard({ status: 'pending' });
  const { getMethodRegistration } = api.handlers;
  await press('Add card');

  api.handlers.getMethodRegistration = () => 'processor_unavailable';
  await advanceTime(3500);
  expect(screen.getByText(ERRORS.processor_unavailable.en)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeEnabled();

  api.handlers.getMethodRegistration = getMethodRegistration;
  setRegistration({ status: 'succeeded' });
  await advanceTime(3500);
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

test('a wallet app that returns by komadome:// completes the link', async () => {
  const { device, setRegistration } = await openRegistration(
    'Link wallet',
    AUTHORISING
  );
  await press(/PayPay/);
  await applyChange(() =>
    screen.getByTestId('WebPageView').props.shouldLoadUrl('paypay://link?id=1')
  );
  expect(device.state.openedUrls).toEqual(['paypay://link?id=1']);

  setRegistration({ status: 'succeeded' });
  await applyChange(() => device.incomingLinks.emit(PAYMENT_RETURN_LINK));

  expect(screen.queryByText(/Choose a wallet/)).toBeNull();
  expect(screen.getByText('Cards')).toBeOnTheScreen();
});

test('a return link alone links nothing, and a later approval still does', async () => {
  const { device, setRegistration } = await openRegistration(
    'Link wallet',
    AUTHORISING
  );
  await press(/PayPay/);

  await applyChange(() => device.incomingLinks.emit(PAYMENT_RETURN_LINK));
  expect(screen.getByText(ERRORS.registration_cancelled.en)).toBeOnTheScreen();

  setRegistration({ status: 'succeeded' });
  await advanceTime(3500);
  expect(screen.queryByText(/Choose a wallet/)).toBeNull();
});
