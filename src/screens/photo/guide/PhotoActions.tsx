import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Button } from "../../../components/button/Button"
import { Row } from "../../../components/layout/Row"
import type { PhotoMode } from "../../../domain/photo/source"
import { useImportPhoto } from "../useImportPhoto"

interface PhotoActionsProps {
    profileId: string | undefined
    mode: PhotoMode
}

export function PhotoActions({ profileId, mode }: PhotoActionsProps): ReactElement {
    const navigation = useNavigation()
    const importPhoto = useImportPhoto(profileId, mode)
    return (
        <Row wrap>
            <Button
                label="Import"
                icon="images"
                variant="outline"
                onPress={importPhoto}
                style={styles.secondary}
            />
            <Button
                label="Take photo"
                icon="camera"
                onPress={() => navigation.navigate("PhotoCapture", { profileId, mode })}
                style={styles.primary}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    secondary: { flexGrow: 1 },
    primary: { flexGrow: 3 },
})
