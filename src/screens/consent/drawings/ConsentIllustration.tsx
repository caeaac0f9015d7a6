import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Path } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { PassportShape } from "../../../components/feedback/PassportShape"
import { RADIUS } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import { FamilyShape, type FamilyVariant } from "./FamilyShape"
import { PaperShape } from "./PaperShape"

export interface ConsentIllustrationProps {
    label: string
    family: FamilyVariant
    /** The document beside the family. A passport is drawn when it is absent. */
    paper?: { title: string; hasSeal: boolean }
}

export function ConsentIllustration({
    label,
    family,
    paper,
}: ConsentIllustrationProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View style={[styles.backdrop, { backgroundColor: colors.primaryContainer }]}>
            <Illustration label={label} viewBoxWidth={340} viewBoxHeight={140}>
                <FamilyShape variant={family} transform="translate(88 112) scale(2)" />
                <Path
                    d="M160 72H194M187 65l7 7l-7 7"
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                {paper ? (
                    <PaperShape {...paper} transform="translate(260 70) rotate(5)" />
                ) : (
                    <PassportShape
                        transform="translate(260 70) rotate(6) scale(1.15)"
                        coverColor={colors.primary}
                        detailColor={colors.onPrimary}
                    />
                )}
            </Illustration>
        </View>
    )
}

const styles = StyleSheet.create({
    backdrop: { alignItems: "center", borderRadius: RADIUS.card },
})
