import { createUser } from './factories'
import { createReply, mockApi } from './mockApi'
import { pressControl, renderApp } from './renderApp'

export const TUTORIALS = [
  ['first-farm', 'First farm', 'Getting started'],
  ['drawing-a-yard', 'Draw a yard', 'Getting started'],
  ['logging-loads', 'Log truckloads', 'At harvest'],
].map(([id, title, topic], index) => ({
  id,
  title,
  topic,
  durationSec: 30 + index,
  videoUrl: `/tutorials/media/${id}.mp4`,
  thumbUrl: `/tutorials/media/${id}.jpg`,
  order: index + 1,
}))

/** Also answers the sync requests of a user with no farm, so that the app is online. */
export function mockTutorialsApi(getTutorialsReply = () => createReply(TUTORIALS)) {
  mockApi.onGet('/me').reply(() => createReply(createUser()))
  mockApi.onGet(/^\/(farms|invitations)$/).reply(() => createReply([]))
  mockApi.onGet('/tutorials').reply(getTutorialsReply)
}

export async function openTutorials() {
  const services = await renderApp({ snapshots: [] })
  await pressControl('tab', 'Tutorials')
  return services
}
