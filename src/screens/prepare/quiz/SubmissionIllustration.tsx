import type { ReactElement } from "react"
import { Circle, G, Path, Rect } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { PassportShape } from "../../../components/feedback/PassportShape"
import { useTheme } from "../../../context/ThemeContext"
import type { SubmissionMethod } from "../../../domain/submission"

interface SubmissionIllustrationProps {
    submission: SubmissionMethod
}

const LABELS: Record<SubmissionMethod, string> = {
    online: "A passport beside a laptop",
    mail: "A passport beside an envelope",
    facility: "A passport beside a post office",
    agency: "A passport beside an office building and a clock",
    embassy: "A passport beside a globe",
}

export function SubmissionIllustration({ submission }: SubmissionIllustrationProps): ReactElement {
    const { colors } = useTheme()
    const drawings: Record<SubmissionMethod, ReactElement> = {
        online: (
            <>
                <Rect x={48} y={20} width={108} height={72} rx={7} />
                <Path d="M38 92h128v3a8 8 0 0 1-8 8H46a8 8 0 0 1-8-8z" />
                <Circle cx={102} cy={55} r={18} fill={colors.successContainer} stroke="none" />
                <Path d="M94 55l6 6 11-12" fill="none" stroke={colors.success} strokeWidth={4} />
            </>
        ),
        mail: (
            <>
                <Rect x={46} y={28} width={114} height={75} rx={7} />
                <Path d="M49 32l54 40 54-40M49 100l38-39M157 100l-38-39" fill="none" />
                <Path d="M20 50h16M12 65h24M24 80h12" />
            </>
        ),
        facility: (
            <>
                <Path d="M52 44h102v59H52z" />
                <Path d="M72 14h62v16H72zM56 30h94l10 20H46z" />
                <Path d="M76 30l-4 20M94 30l-1 20M112 30l1 20M130 30l4 20M88 22h30M38 103h130" />
                <Path d="M66 64h24v39H66zM102 64h38v22h-38z" fill={colors.primaryContainer} />
            </>
        ),
        agency: (
            <>
                <Path d="M66 14h78v89H66zM50 103h118" />
                <Path d="M84 30h8M101 30h8M118 30h8M84 46h8M101 46h8M118 46h8M84 62h8M101 62h8M118 62h8" />
                <Path d="M94 79h22v24H94z" fill={colors.primaryContainer} />
                <G stroke={colors.warning}>
                    <Circle cx={58} cy={58} r={21} fill={colors.warningContainer} />
                    <Path d="M58 46v12l8 6" fill="none" />
                </G>
            </>
        ),
        embassy: (
            <>
                <Circle cx={104} cy={60} r={44} />
                <Path
                    d="M104 16c-28 22-28 66 0 88c28-22 28-66 0-88M63 45h82M63 75h82"
                    fill="none"
                />
                <G stroke={colors.caution} fill={colors.cautionContainer}>
                    <Path d="M70 58L57 39a16 16 0 1 1 26 0z" />
                    <Circle cx={70} cy={30} r={4} />
                </G>
            </>
        ),
    }

    return (
        <Illustration label={LABELS[submission]} viewBoxWidth={220} viewBoxHeight={116}>
            <G
                fill={colors.background}
                stroke={colors.primary}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                {drawings[submission]}
            </G>
            <PassportShape
                transform="translate(166 78) rotate(9) scale(.76)"
                coverColor={colors.primary}
                detailColor={colors.onPrimary}
            />
        </Illustration>
    )
}
