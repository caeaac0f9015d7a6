/** Directories of src/, top first. A layer may import only the layers after it. */
const LAYERS = [
    "App\\.tsx",
    "navigation",
    "screens",
    "components|hooks",
    "context",
    "store",
    "services",
    "domain",
    "data|config",
]
const ROUTE_TYPES_PATH = "^src/navigation/routes\\.ts$"

module.exports = {
    forbidden: [
        { name: "no-cycle", severity: "error", from: {}, to: { circular: true } },
        {
            name: "no-development-code",
            severity: "error",
            from: {},
            to: { path: "^(dev|test|e2e|bench|scripts)/" },
        },
        {
            name: "pure-domain",
            severity: "error",
            from: { path: "^src/domain/" },
            to: { path: "^node_modules/(react|expo|@react|@expo|zustand)" },
        },
        ...LAYERS.slice(1).map((layer, index) => ({
            name: `no-upward-import-from-${layer}`,
            severity: "error",
            from: { path: `^src/(${layer})` },
            to: {
                path: `^src/(${LAYERS.slice(0, index + 1).join("|")})`,
                ...(layer === "screens" && { pathNot: ROUTE_TYPES_PATH }),
            },
        })),
    ],
    options: { doNotFollow: { path: "node_modules" }, tsPreCompilationDeps: true },
}
