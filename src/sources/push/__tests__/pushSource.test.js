import { createFakePush } from '../../../../dev/fakes/createFakePush';
import { createPushSource } from '..';

const MESSAGE = { title: 'Varning', body: 'Snöfall i kväll' };

describe('createPushSource', () => {
  it('reports that push is unavailable', () => {
    expect(createPushSource().isAvailable()).toBe(false);
  });

  it('rejects a subscription with not_configured', async () => {
    await expect(createPushSource().subscribe(jest.fn())).rejects.toMatchObject({
      code: 'not_configured',
    });
  });
});

describe('createFakePush', () => {
  it('delivers messages until the subscription ends', async () => {
    const push = createFakePush();
    const listener = jest.fn();
    const unsubscribe = await push.subscribe(listener);

    push.deliverMessage(MESSAGE);
    unsubscribe();
    push.deliverMessage(MESSAGE);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  it.each(['http', 'timeout', 'offline'])('simulates the failure %s', async (code) => {
    const push = createFakePush();

    push.setFailure(code);

    await expect(push.subscribe(jest.fn())).rejects.toMatchObject({ code });
  });
});
