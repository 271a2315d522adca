// Behind every npm script. It runs before anything is installed, so it imports only Node's own modules.
import { installMissing } from './launch/install.mjs'
import { expo, runNode, tsx } from './launch/run.mjs'

const hasDesktop = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY
const browser = process.stdout.isTTY && hasDesktop ? {} : { BROWSER: 'none' }

/** With no phone to serve, Expo need neither download its debugger nor announce itself on the network. */
const noPhones = { EXPO_UNSTABLE_HEADLESS: '1' }

const commands = {
  start: (args) => runNode(expo('start', '--web', ...args), browser),
  web: (args) => runNode(expo('start', '--web', '--localhost', ...args), { ...browser, ...noPhones }),
  analyze: async (args) =>
    (await (await import('./launch/bundle.mjs')).loadBundled('scripts/analyze/index.ts')).main(args),
  bench: (args) => runNode(tsx('scripts/bench/index.ts', ...args)),
  screenshots: (args) => runNode(tsx('tests/screenshots.ts', ...args)),
  export: (args) => runNode(expo('export', ...args)),
  test: async (args) => (await import('./launch/test.mjs')).runSteps(args),
}

const [name, ...args] = process.argv.slice(2)
if (!Object.hasOwn(commands, name)) {
  console.error(`Usage: node scripts/launch.mjs ${Object.keys(commands).join('|')}`)
  process.exit(2)
}
process.exitCode = installMissing() || (await commands[name](args))
