import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Button } from "../../../components/button/Button"
import { Row } from "../../../components/layout/Row"
import type { Delivery } from "./useDelivery"

interface ExportActionsProps {
    delivery: Delivery
    isFileReady: boolean
}

export function ExportActions({ delivery, isFileReady }: ExportActionsProps): ReactElement {
    const navigation = useNavigation()
    const { state, saveFile, shareFile } = delivery
    const isDelivered = state === "saved" || state === "shared"
    return (
        <>
            <Row wrap>
                <Button
                    label="Share"
                    variant="outline"
                    isBusy={state === "sharing"}
                    isDisabled={!isFileReady || state === "saving"}
                    onPress={shareFile}
                    style={styles.button}
                />
                <Button
                    label="Save to Photos"
                    variant={isDelivered ? "outline" : "filled"}
                    isBusy={state === "saving"}
                    isDisabled={!isFileReady || state === "sharing"}
                    onPress={saveFile}
                    style={styles.button}
                />
            </Row>
            {isDelivered && (
                <Button label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
})
