import { expect, test } from './support';
import { runTour, TOUR_NAMES } from './support/tours';

for (const tourName of TOUR_NAMES) {
  test(`the ${tourName} tour requests only the app's own files`, async ({
    app,
    page,
    context,
    baseURL,
  }) => {
    const requests: string[] = [];
    context.on('request', (request) =>
      requests.push(`${request.method()} ${new URL(request.url()).origin}`),
    );
    page.on('websocket', (socket) => requests.push(socket.url()));

    await runTour(app, tourName, () => {});

    expect(new Set(requests)).toEqual(new Set([`GET ${baseURL}`]));
  });
}
