import { spawnSync } from "node:child_process"

const NETWORK_MESSAGE = "RenewBy makes no network calls."
const ESLINT_PATH = "node_modules/eslint/bin/eslint.js"

/** Each entry is one line of source text. It is linted and never executed. */
const BANNED_STATEMENTS = [
    'import { fetch as expoFetch } from "expo/fetch"',
    'import { downloadAsync } from "expo-file-system/legacy"',
    'import { getExpoPushTokenAsync } from "expo-notifications"',
    'import { UploadTask } from "expo-file-system"',
    "void file.upload(url)",
    "void fetch(url)",
    "void globalThis.fetch(url)",
    "new XMLHttpRequest()",
    "new WebSocket(url)",
    "new EventSource(url)",
    "navigator.sendBeacon(url)",
    "void File.downloadFileAsync(url, Paths.cache)",
]
const PERMITTED_STATEMENT = 'import { File, Paths } from "expo-file-system"'
const DISABLE_COMMENT_STATEMENT = "void fetch(url) // eslint-disable-line"
const STATEMENTS = [PERMITTED_STATEMENT, ...BANNED_STATEMENTS, DISABLE_COMMENT_STATEMENT]

let reportedStatements: (string | undefined)[]

beforeAll(() => {
    // ESLint loads its config with import(), which Jest's sandbox lacks, so it runs as a process.
    const { stdout } = spawnSync(
        process.execPath,
        [ESLINT_PATH, "--stdin", "--stdin-filename", "src/domain/text.ts", "--format", "json"],
        {
            input: STATEMENTS.join("\n"),
            encoding: "utf8",
            // In single-run mode, typescript-eslint parses the file on disk instead of stdin.
            env: { ...process.env, TSESTREE_SINGLE_RUN: "false" },
        },
    )
    const messages: { line: number; message: string; severity: number }[] =
        JSON.parse(stdout)[0].messages
    reportedStatements = messages
        .filter(({ message, severity }) => severity === 2 && message.includes(NETWORK_MESSAGE))
        .map(({ line }) => STATEMENTS[line - 1])
})

test.each(BANNED_STATEMENTS)("the network ban reports %s", (statement) => {
    expect(reportedStatements).toContain(statement)
})

test("the network ban permits local file access", () => {
    expect(reportedStatements).not.toContain(PERMITTED_STATEMENT)
})

test("an inline comment cannot disable the network ban", () => {
    expect(reportedStatements).toContain(DISABLE_COMMENT_STATEMENT)
})
