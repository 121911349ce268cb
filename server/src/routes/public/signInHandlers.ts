import { sendSmsCode } from '../../workflows/accounts/sendSmsCode';
import { signIn } from '../../workflows/accounts/signIn';
import type { HandlerGroup } from '../RouteHandlers';

export const signInHandlers = {
  sendSmsCode: ({ body, ipAddress, language }, context) =>
    sendSmsCode(context, { phone: body.phone, ipAddress, language }),
  verifySmsCode: ({ body }, context) => signIn(context, body),
} satisfies HandlerGroup;
