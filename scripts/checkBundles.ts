import { readFileSync, statSync } from "node:fs"
import path from "node:path"
import { FONT_FAMILY } from "../src/config/theme/typography"

interface PlatformExport {
    bundle: string
    assets: { ext: string }[]
}

const EXPORT_DIRECTORY = "dist"
const MAX_BYTECODE_BYTES = 3_100_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//

function readJson(relativePath: string): unknown {
    return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), "utf8"))
}

function findProblems({ bundle, assets }: PlatformExport, byteCount: number): string[] {
    const { sources } = readJson(`${bundle}.map`) as { sources: string[] }
    const fontCount = assets.filter(({ ext }) => ext === "ttf").length
    const expectedFontCount = Object.keys(FONT_FAMILY).length
    const problems = sources
        .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
        .map((source) => `contains the development file ${source}`)
    if (!sources.includes("/src/App.tsx")) problems.push("source map does not list /src/App.tsx")
    if (byteCount > MAX_BYTECODE_BYTES)
        problems.push(`bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`)
    if (fontCount !== expectedFontCount)
        problems.push(`ships ${fontCount} font files, expected ${expectedFontCount}`)
    return problems
}

const { fileMetadata } = readJson("metadata.json") as {
    fileMetadata: Record<string, PlatformExport>
}

for (const [platform, platformExport] of Object.entries(fileMetadata)) {
    const byteCount = statSync(path.join(EXPORT_DIRECTORY, platformExport.bundle)).size
    console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`)
    for (const problem of findProblems(platformExport, byteCount)) {
        console.error(`${platform}: ${problem}`)
        process.exitCode = 1
    }
}
