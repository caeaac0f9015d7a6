import type { CSSProperties, ReactElement } from "react"
import { COLORS } from "../src/config/theme/colors"
import { SCENARIOS } from "./scenarios"

/** Each submission carries a new `run` value, which makes the preview start from empty storage. */
export function ScenarioPanel(): ReactElement {
    const parameters = new URLSearchParams(location.search)
    const runNumber = Number(parameters.get("run")) + 1
    return (
        <main style={styles.page}>
            <iframe title="RenewBy" src={location.href} allow="camera" style={styles.phone} />
            <form style={styles.form}>
                <h1>RenewBy preview</h1>
                <div style={styles.scenarios}>
                    {Object.entries(SCENARIOS).map(([name, { description }]) => (
                        <label key={name}>
                            <input
                                type="checkbox"
                                name="scenario"
                                value={name}
                                defaultChecked={parameters.getAll("scenario").includes(name)}
                            />{" "}
                            {description}
                        </label>
                    ))}
                </div>
                <label>
                    Fixed date{" "}
                    <input type="date" name="today" defaultValue={parameters.get("today") ?? ""} />
                </label>
                <button name="run" value={runNumber} style={styles.button}>
                    Erase data and restart
                </button>
            </form>
        </main>
    )
}

const styles = {
    page: {
        display: "flex",
        flex: 1,
        justifyContent: "center",
        gap: 48,
        padding: 24,
        overflow: "auto",
        background: COLORS.light.divider,
        font: "14px system-ui",
    },
    phone: {
        width: 390,
        height: 844,
        maxHeight: "100%",
        flexShrink: 0,
        border: 0,
        borderRadius: 28,
    },
    form: { display: "flex", flexDirection: "column", gap: 12, maxHeight: 844 },
    scenarios: { display: "grid", gap: 6, overflow: "auto" },
    button: { padding: 12 },
} satisfies Record<string, CSSProperties>
