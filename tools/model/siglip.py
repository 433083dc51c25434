"""Loads SigLIP 2, and restates its image side as plain affine layers around RMS norms."""

from collections.abc import Sequence
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional
from transformers import AutoModel, AutoTokenizer

REPOSITORY = "google/siglip2-base-patch16-224"
REVISION = "75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2"

PATCH = 16
# SigLIP was trained on 14 x 14 patches; 12 x 12 is the most that fits the time budget.
GRID = 12
SIZE = GRID * PATCH
PATCHES = GRID * GRID
WIDTH = 768
HEADS = 12
HEAD_WIDTH = WIDTH // HEADS
NORM_EPSILON = 1e-6

_TEXT_LENGTH = 64
_TEMPLATES = ("{}", "a photo of {}.")


@dataclass(frozen=True)
class Affine:
    weight: Tensor
    bias: Tensor

    def __call__(self, x: Tensor) -> Tensor:
        return functional.linear(x, self.weight, self.bias)

    def then(self, outer: "Affine") -> "Affine":
        return Affine(outer.weight @ self.weight, outer(self.bias))


@dataclass(frozen=True)
class Block:
    query_key_value: Affine
    attention_out: Affine
    expand: Affine
    contract: Affine


@dataclass(frozen=True)
class Pooler:
    """SigLIP's attention pooling, which takes patches into the space of the text embeddings."""

    attention: Affine
    value: Affine
    out: Affine
    expand: Affine
    contract: Affine


class Siglip:
    def __init__(self) -> None:
        model = AutoModel.from_pretrained(REPOSITORY, revision=REVISION).requires_grad_(False)
        self._tokeniser = AutoTokenizer.from_pretrained(REPOSITORY, revision=REVISION)
        self._text = model.text_model
        vision = model.vision_model

        # Rotating the residual stream changes no result, but spreads its few huge channels over
        # all of them, which 4-bit weights and 8-bit activations need. Centring whatever is
        # written to the stream turns each layer norm into the cheaper RMS norm.
        random = torch.randn(WIDTH, WIDTH, generator=torch.Generator().manual_seed(0))
        rotation = torch.linalg.qr(random).Q
        self._write = Affine(rotation @ (torch.eye(WIDTH) - 1 / WIDTH), torch.zeros(WIDTH))
        self._unrotate = Affine(rotation.T, torch.zeros(WIDTH))

        convolution = vision.embeddings.patch_embedding
        kernel = convolution.weight.permute(0, 2, 3, 1).flatten(1)
        # The graph reads a pixel as (value - 128) / 128; SigLIP expects value / 127.5 - 1.
        self.embed = Affine(kernel * 128 / 127.5, convolution.bias + kernel.sum(1) / 255).then(
            self._write
        )
        self.positions = self._write(_resample(vision.embeddings.position_embedding.weight))
        self.blocks = [self._block(layer) for layer in vision.encoder.layers]
        self.pooler = self._pooler(vision.head, self._read(vision.post_layernorm))

    def embed_text(self, phrases: Sequence[str]) -> Tensor:
        """One unit vector for the mean meaning of `phrases`."""
        texts = [template.format(phrase).lower() for phrase in phrases for template in _TEMPLATES]
        tokens = self._tokeniser(
            texts, padding="max_length", max_length=_TEXT_LENGTH, return_tensors="pt"
        )
        embeddings = functional.normalize(self._text(tokens.input_ids).pooler_output)
        return functional.normalize(embeddings.mean(0), dim=0)

    def _read(self, norm: nn.LayerNorm) -> Affine:
        return self._unrotate.then(_gain(norm))

    def _block(self, layer: nn.Module) -> Block:
        attention = layer.self_attn
        query_key_value = _stack_heads(
            _affine(attention.q_proj), _affine(attention.k_proj), _affine(attention.v_proj)
        )
        return Block(
            query_key_value=self._read(layer.layer_norm1).then(query_key_value),
            attention_out=_affine(attention.out_proj).then(self._write),
            expand=self._read(layer.layer_norm2).then(_affine(layer.mlp.fc1)),
            contract=_affine(layer.mlp.fc2).then(self._write),
        )

    @staticmethod
    def _pooler(head: nn.Module, read: Affine) -> Pooler:
        weights, biases = head.attention.in_proj_weight, head.attention.in_proj_bias
        query, key, value = map(Affine, weights.chunk(3), biases.chunk(3))
        # The one query is a constant, so each head's attention is linear in the patch.
        probe = torch.block_diag(*query(head.probe.flatten()).view(HEADS, 1, HEAD_WIDTH))
        return Pooler(
            attention=read.then(key).then(Affine(probe * HEAD_WIDTH**-0.5, torch.zeros(HEADS))),
            value=read.then(value),
            out=_affine(head.attention.out_proj),
            expand=_gain(head.layernorm).then(_affine(head.mlp.fc1)),
            contract=_affine(head.mlp.fc2),
        )


def _affine(layer: nn.Linear) -> Affine:
    return Affine(layer.weight, layer.bias)


def _gain(norm: nn.LayerNorm) -> Affine:
    return Affine(torch.diag(norm.weight), norm.bias)


def _stack_heads(query: Affine, key: Affine, value: Affine) -> Affine:
    scale = HEAD_WIDTH**-0.5
    return Affine(
        torch.cat([query.weight * scale, key.weight, value.weight]),
        torch.cat([query.bias * scale, key.bias, value.bias]),
    )


def _resample(positions: Tensor) -> Tensor:
    side = round(len(positions) ** 0.5)
    plane = positions.T.reshape(1, WIDTH, side, side)
    return functional.interpolate(plane, (GRID, GRID), mode="bicubic").reshape(WIDTH, PATCHES).T
