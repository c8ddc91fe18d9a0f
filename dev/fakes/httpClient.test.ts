import {once} from 'node:events';
import {createServer} from 'node:http';
import {createFakeServices} from './createFakeServices';

const server = createServer((request, response) => request.pipe(response));
const getUrl = () => `http://127.0.0.1:${server.address().port}/echo`;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it('sends and receives bytes', async () => {
  const {httpClient} = createFakeServices();

  const {data} = await httpClient.put(getUrl(), new Uint8Array([0, 255]), {
    responseType: 'arraybuffer',
  });

  expect([...new Uint8Array(data)]).toEqual([0, 255]);
});

it('rejects with a network error in airplane mode', async () => {
  const {httpClient, network} = createFakeServices();
  network.setAirplaneMode(true);

  await expect(httpClient.get(getUrl())).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
});
