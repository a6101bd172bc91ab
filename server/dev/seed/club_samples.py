"""The sample clubs and their posts. Riders are named by login."""

from dataclasses import dataclass, field

from dev.seed.users import BELO_HORIZONTE, PORTO_ALEGRE, SAO_PAULO

RIDERS = [
    ("marina", "Marina Demo", SAO_PAULO),
    ("otavio", "Otávio Demo", SAO_PAULO),
    ("bianca", "Bianca Demo", SAO_PAULO),
    ("caio", "Caio Demo", BELO_HORIZONTE),
    ("renata", "Renata Demo", PORTO_ALEGRE),
]


@dataclass(frozen=True)
class SamplePost:
    author: str
    hours_ago: int
    text: str
    scene: str | None = None
    likers: list[str] = field(default_factory=list)
    # (author, text)
    comments: list[tuple[str, str]] = field(default_factory=list)
    reporters: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class SampleClub:
    name: str
    description: str
    city_code: int
    initials: str
    colour: str
    admin: str
    is_approved: bool = True
    members: list[str] = field(default_factory=list)
    applicants: list[str] = field(default_factory=list)
    posts: list[SamplePost] = field(default_factory=list)


CLUBS = [
    SampleClub(
        "Serra Acima MC",
        "Bate e volta pelas serras paulistas todo domingo. Qualquer cilindrada, ritmo de passeio "
        "e ninguém fica para trás.",
        SAO_PAULO,
        "SA",
        "#b5470b",
        admin="piloto",
        members=["marina", "otavio", "viagens"],
        applicants=["bianca", "caio"],
        posts=[
            SamplePost(
                "marina",
                2,
                "Nascer do sol na subida para Campos. Valeu acordar às 4h!",
                scene="sunrise",
                likers=["otavio", "viagens"],
                comments=[
                    ("otavio", "Que foto! Como estava o asfalto depois do túnel?"),
                    ("marina", "Novinho. Só cuidado com a neblina antes das 7h."),
                    ("piloto", "Já entrou no roteiro do mês que vem."),
                ],
            ),
            SamplePost(
                "piloto",
                27,
                "Domingo tem Estrada dos Romeiros. Saída às 7h30 do posto da Marginal, tanque "
                "cheio e pneus calibrados. Quem vai?",
                likers=["marina", "otavio", "viagens"],
                comments=[("marina", "Confirmada!"), ("otavio", "Vou e levo o kit de reparo.")],
            ),
            SamplePost(
                "otavio",
                100,
                "Fim de tarde na volta de Cunha. 480 km no dia.",
                scene="sunset",
                likers=["piloto", "marina"],
            ),
        ],
    ),
    SampleClub(
        "Corredor Seguro SP",
        "Para quem roda na cidade todo dia: trânsito, manutenção barata e pilotagem defensiva.",
        SAO_PAULO,
        "CS",
        "#1c4ba8",
        admin="bianca",
        members=["piloto", "entregas", "otavio", "caio"],
        posts=[
            SamplePost(
                "bianca",
                6,
                "Óleo na pista na alça da ponte do Limão, sentido centro. Passem devagar.",
                likers=["piloto", "entregas", "otavio"],
                comments=[("entregas", "Passei agora, já jogaram serragem.")],
            ),
            SamplePost(
                "caio",
                150,
                "GANHE DINHEIRO SEM SAIR DE CASA! Chama no privado e garanta sua vaga.",
                reporters=["bianca", "otavio"],
            ),
        ],
    ),
    SampleClub(
        "Elas na Estrada",
        "Mulheres que pilotam, da primeira CNH à primeira viagem sozinha.",
        SAO_PAULO,
        "EE",
        "#6d3bb8",
        admin="marina",
        members=["bianca", "renata"],
    ),
    SampleClub(
        "Trilheiros das Gerais",
        "Terra, cachoeira e pão de queijo pela Estrada Real.",
        BELO_HORIZONTE,
        "TG",
        "#7a4a22",
        admin="caio",
        members=["entregas"],
    ),
    SampleClub(
        "Rota do Pampa",
        "Viagens longas pelo Sul, da serra gaúcha ao Uruguai.",
        PORTO_ALEGRE,
        "RP",
        "#11704d",
        admin="viagens",
        members=["renata"],
        posts=[SamplePost("renata", 50, "Rota do Sol vazia hoje.", "noon", likers=["viagens"])],
    ),
    SampleClub(
        "Scooteiros do Guaíba",
        "Passeios de scooter pela orla, aos sábados de manhã. Já somos 14 no grupo.",
        PORTO_ALEGRE,
        "SG",
        "#0f6c80",
        admin="renata",
        is_approved=False,
    ),
]
