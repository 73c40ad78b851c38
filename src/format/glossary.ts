/** One-line explanations of the terms that the app shows. */
export const GLOSSARY = {
  router: 'A mains-powered device that passes messages on for others.',
  child: 'A device that talks only through one router, its parent.',
  borderRouter: 'A hub or speaker that joins the Thread mesh to your home network.',
  leader: 'The router that keeps the list of routers. If it goes offline, another takes over.',
  weakPoint: 'A spot where the mesh may be fragile, judging from this scan.',
  rloc16: 'Its short address in the mesh. It changes when the device moves to another router.',
  extAddress: 'The long address that identifies its Thread radio.',
  rssi: 'Received signal strength. Closer to 0 is stronger; below −85 dBm is weak.',
  lqi: 'How well two devices hear each other, from 0 (barely) to 3 (well).',
} as const;
