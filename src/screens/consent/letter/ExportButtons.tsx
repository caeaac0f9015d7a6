import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Button } from "../../../components/button/Button"
import { Row } from "../../../components/layout/Row"
import type { ExportMethod } from "./useLetterExport"

interface ExportButtonsProps {
    isPrinting: boolean
    onExport: (method: ExportMethod) => void
}

export function ExportButtons({ isPrinting, onExport }: ExportButtonsProps): ReactElement {
    return (
        <Row wrap>
            <Button
                variant="outline"
                label="Copy"
                onPress={() => onExport("copy")}
                style={styles.secondary}
            />
            <Button
                variant="outline"
                label="Share"
                onPress={() => onExport("share")}
                style={styles.secondary}
            />
            <Button
                label="Print"
                icon="print"
                isBusy={isPrinting}
                onPress={() => onExport("print")}
                style={styles.primary}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    secondary: { flexGrow: 1 },
    primary: { flexGrow: 3 },
})
